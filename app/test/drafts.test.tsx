import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useDraft } from '@/hooks/useDraft';
import { forgetDrafts, loadDrafts } from '@/utils/drafts';

afterEach(forgetDrafts);

function openDraft(name, accountId = 'rita') {
  const store = configureStore({ reducer: () => ({ session: { accountId } }) });
  const { result, rerender } = renderHook((each) => useDraft(each, ''), {
    initialProps: name,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return {
    text: () => result.current[0],
    type: (text) => act(() => result.current[1](text)),
    forget: () => result.current[2](),
    rename: rerender,
  };
}

/** Leaves only what the device has stored. */
async function restartApp() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await forgetDrafts();
  await AsyncStorage.multiSet(stored);
  await loadDrafts();
}

test('a draft outlasts a restart, for its own account only', async () => {
  openDraft('chat:1').type('See you at 7');
  await restartApp();
  expect([openDraft('chat:1').text(), openDraft('chat:1', 'rui').text()]).toEqual(['See you at 7', '']);
});

test('a draft stays with its thread when the screen turns to another', () => {
  const draft = openDraft('chat:1');
  draft.type('For Rui');
  draft.rename('chat:2');
  expect(draft.text()).toBe('');
  draft.type('For Bia');
  draft.rename('chat:1');
  expect(draft.text()).toBe('For Rui');
});

test('a draft that is emptied, forgotten or unnamed leaves nothing on the device', async () => {
  const [emptied, forgotten, unnamed] = ['chat:1', 'chat:2', undefined].map((name) => openDraft(name));
  for (const draft of [emptied, forgotten, unnamed]) draft.type('Oss');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
  emptied.type('');
  forgotten.forget();
  expect([await AsyncStorage.getAllKeys(), unnamed.text()]).toEqual([[], 'Oss']);
});
