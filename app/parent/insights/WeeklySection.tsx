import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ColorSwatch } from '../foods/ColorSwatch';
import { TAG_GROUPS, type Tag } from '../foods/tagGroups';
import { TAG_LABELS } from '../foods/tagLabels';
import { ChartPlaceholder } from './ChartPlaceholder';
import { formatWeek, needsYear } from './insightsText';
import { RateBar } from './RateBar';
import { MIN_RATE_PLATE_COUNT, type TagRates } from './tagRates';
import { WeeklyChart } from './WeeklyChart';

const MIN_POINT_COUNT = 2;

/** Shows nothing until a tag has a rate. */
export function WeeklySection({ rates }: { rates: TagRates }): ReactElement | null {
  const [selectedTag, setSelectedTag] = useState<Tag | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const allRates = TAG_GROUPS.flatMap((group) => rates[group.id]);
  const rate = allRates.find(({ tag }) => tag === selectedTag) ?? allRates[0];
  if (!rate) return null;

  const { weeks } = rate;
  const pointCount = weeks.filter((week) => week.percent !== null).length;
  return (
    <>
      <View>
        <SectionHeading
          title="Week by week"
          trailing={
            <Button
              label="See counts"
              variant="text"
              isCompact
              onPress={() => setIsListOpen(true)}
            />
          }
        />
        <ChipRow label="Kind of food to chart" isScrollable>
          {allRates.map(({ tag }) => (
            <Chip
              key={tag}
              role="radio"
              label={TAG_LABELS[tag]}
              leading={<ColorSwatch tag={tag} />}
              isSelected={tag === rate.tag}
              onPress={() => setSelectedTag(tag)}
            />
          ))}
        </ChipRow>
      </View>
      {pointCount < MIN_POINT_COUNT ? (
        <ChartPlaceholder
          icon={ChartLine}
          title="Too few weeks to compare"
          message={`The chart needs ${MIN_POINT_COUNT} weeks that each offered this on ${MIN_RATE_PLATE_COUNT} menus or more. Try a longer range.`}
        />
      ) : (
        <Card>
          <WeeklyChart rate={rate} />
          <Text variant="caption" color="textSecondary">
            Each dot is one week, dated by its last day.
            {pointCount < weeks.length &&
              ` A week with fewer than ${MIN_RATE_PLATE_COUNT} such menus has no dot.`}
          </Text>
        </Card>
      )}
      <Sheet
        isOpen={isListOpen}
        title={`${TAG_LABELS[rate.tag]}, week by week`}
        onClose={() => setIsListOpen(false)}
      >
        <View>
          {isListOpen &&
            [...weeks]
              .reverse()
              .map((week) => (
                <RateBar
                  key={week.endDate}
                  label={formatWeek(week, needsYear(weeks))}
                  rate={week}
                />
              ))}
        </View>
      </Sheet>
    </>
  );
}
