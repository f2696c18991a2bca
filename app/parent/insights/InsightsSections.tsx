import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ChangesSection } from './ChangesSection';
import type { Insights } from './insightsAggregator';
import { formatCoverage } from './insightsText';
import { MostChosenSection } from './MostChosenSection';
import { RatesSection } from './RatesSection';
import { WeeklySection } from './WeeklySection';

interface Props {
  insights: Insights;
  onCreateSnapshot(): void;
}

export function InsightsSections({ insights, onCreateSnapshot }: Props): ReactElement {
  const coverage = formatCoverage(insights);
  useAnnouncement(coverage);
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {coverage}
      </Text>
      <RatesSection rates={insights.rates} />
      <MostChosenSection foods={insights.foods} />
      <Button label="Create Snapshot" icon={FileText} onPress={onCreateSnapshot} />
      <WeeklySection rates={insights.rates} />
      <ChangesSection changes={insights} />
      <Text variant="caption" color="textSecondary" align="center">
        Chosen does not mean eaten.
      </Text>
    </>
  );
}
