import { format, parseISO } from 'date-fns';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import { colors, tones } from '../../../theme';

const CHART_PROPS = { responsive: true, width: '100%', height: 260, margin: { top: 24 } };
const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: colors.muted, fontSize: 13 } };
const STACKED_BAR_PROPS = { stackId: 'scans', isAnimationActive: false };

function formatDay(date) {
  return format(parseISO(date), 'd MMM');
}

export function ScanChart({ scansPerDay }) {
  return (
    <BarChart {...CHART_PROPS} data={scansPerDay}>
      <CartesianGrid vertical={false} stroke={colors.border} />
      <XAxis {...AXIS_PROPS} dataKey="date" tickFormatter={formatDay} minTickGap={32} />
      <YAxis {...AXIS_PROPS} width="auto" allowDecimals={false} />
      <Tooltip labelFormatter={formatDay} cursor={{ fill: colors.page }} />
      <Legend iconType="circle" wrapperStyle={{ fontSize: 13 }} />
      <Bar {...STACKED_BAR_PROPS} dataKey="matchedCount" name="Found" fill={colors.primary} />
      <Bar
        {...STACKED_BAR_PROPS}
        dataKey="unmatchedCount"
        name="Not found"
        fill={tones.warning.color}
      />
    </BarChart>
  );
}

export function StatusChart({ companiesPerStatus }) {
  const rows = companiesPerStatus.map((row) => ({
    ...row,
    fill: tones[row.status].backgroundColor,
  }));
  return (
    <BarChart {...CHART_PROPS} data={rows}>
      <XAxis {...AXIS_PROPS} dataKey="status" />
      <Bar
        dataKey="companyCount"
        radius={8}
        minPointSize={2}
        label={{ position: 'top', fill: colors.text, fontWeight: 700 }}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
