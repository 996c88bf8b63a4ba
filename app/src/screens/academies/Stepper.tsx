import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

interface StepperProps {
  label: string;
  earlierLabel: string;
  laterLabel: string;
  isAtStart?: boolean;
  isAtEnd?: boolean;
  onStep(step: -1 | 1): void;
}

/** Moves through weeks or months. */
export function Stepper({ label, earlierLabel, laterLabel, isAtStart, isAtEnd, onStep }: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={earlierLabel}
        disabled={isAtStart}
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" isCentered aria-live="polite" style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton isRepeatable icon="chevron-right" label={laterLabel} disabled={isAtEnd} onPress={() => onStep(1)} />
    </Row>
  );
}
