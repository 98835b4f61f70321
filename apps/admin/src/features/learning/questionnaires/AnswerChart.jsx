import { Bar, BarChart, XAxis, YAxis } from 'recharts';
import { colors, tones } from '../../../theme';
import { formatShare } from './formatShare';

const LABEL_WIDTH = 340;
const LABEL_LINE_LENGTH = 45;
const LABEL_LINE_HEIGHT = 14;
const ROW_PADDING = 20;
const AXIS_PROPS = {
  type: 'category',
  dataKey: 'index',
  interval: 0,
  axisLine: false,
  tickLine: false,
  tick: { fill: colors.text, fontSize: 13 },
};

/** One bar per `{label, count}`, whose length is its share of `totalCount`. */
export function AnswerChart({ answerCounts, totalCount, getBarColor = () => colors.primary }) {
  const rows = answerCounts.map(({ count }, index) => ({ index, count, fill: getBarColor(index) }));
  const maxLabelLength = Math.max(...answerCounts.map(({ label }) => label.length));
  const rowHeight = ROW_PADDING + LABEL_LINE_HEIGHT * Math.ceil(maxLabelLength / LABEL_LINE_LENGTH);

  function formatCount(index) {
    const { count } = answerCounts[index];
    return `${count.toLocaleString('en-GB')} (${formatShare(count, totalCount)})`;
  }

  return (
    <BarChart
      responsive
      layout="vertical"
      data={rows}
      width="100%"
      height={rows.length * rowHeight + ROW_PADDING}
    >
      <XAxis type="number" domain={[0, totalCount]} hide />
      <YAxis
        {...AXIS_PROPS}
        width={LABEL_WIDTH}
        tickFormatter={(index) => answerCounts[index].label}
      />
      <YAxis
        {...AXIS_PROPS}
        yAxisId="count"
        orientation="right"
        width={110}
        tickFormatter={formatCount}
      />
      <Bar
        dataKey="count"
        barSize={18}
        minPointSize={2}
        radius={6}
        background={{ fill: tones.neutral.backgroundColor, radius: 6 }}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
