import { Text } from '@trisplit/ui';

type SectionHintProps = { text: string };

export function SectionHint({ text }: SectionHintProps) {
  return (
    <Text variant="caption" color="muted" className="-mt-1.5 px-1">
      {text}
    </Text>
  );
}
