import { Card, Statistic, Text } from '@trisplit/ui';

type StatisticCardProps = { title: string; value: string; unit?: string; caption: string };

/** Takes half of a wrapping row, or the whole row when its content needs more. */
export function StatisticCard({ title, ...statistic }: StatisticCardProps) {
  return (
    <Card accessible className="min-w-[47%] shrink grow gap-1">
      <Text variant="section" color="muted">
        {title}
      </Text>
      <Statistic {...statistic} />
    </Card>
  );
}
