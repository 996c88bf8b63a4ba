// By weight: a package's index would bundle every weight that it has.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import Feather from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import { FontDisplay } from 'expo-font';

const FILES = { Inter_400Regular, Inter_600SemiBold, Montserrat_700Bold, Montserrat_800ExtraBold };

export const FONT_FILES = {
  ...Object.fromEntries(Object.entries(FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }])),
  // No other font has the icons, so nothing stands in while theirs loads.
  Feather: { uri: Feather, display: FontDisplay.BLOCK },
};
