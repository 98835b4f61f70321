import { Avatar, Box, Card, CardActionArea, Skeleton, Stack, Typography } from '@mui/material';
import { LinkBase, useResourceDefinition } from 'react-admin';
import { useApiQuery } from '../../../hooks/useApi';
import { useRoleCheck } from '../../../hooks/useStaffRole';
import { tones } from '../../../theme';

const REFRESH_INTERVAL_MS = 60_000;

// Each tile counts with the filter of the list that it opens, so the two always agree.
const QUEUES = [
  { label: 'Open tickets', resource: 'tickets', filter: { status: 'open' } },
  { label: 'Certification applications', resource: 'certifications', filter: { state: 'applied' } },
  { label: 'Rewards to fulfill', resource: 'redemptions', filter: { state: 'requested' } },
  { label: 'Unserved customer requests', resource: 'customer-requests', filter: { state: 'open' } },
  {
    label: 'Past trainings without attendance',
    resource: 'events',
    filter: { state: 'attendanceMissing' },
  },
  {
    label: 'Failed mail',
    resource: 'failed-mails',
    filter: {},
    tone: 'danger',
    staffRole: 'administrator',
  },
];

function QueueTile({ label, resource, filter, tone = 'primary' }) {
  const { icon: Icon } = useResourceDefinition({ resource });
  const { data, isPending } = useApiQuery(
    `/${resource}`,
    { ...filter, perPage: 1 },
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
  const listQuery = new URLSearchParams({ filter: JSON.stringify(filter) });

  return (
    <Card>
      <CardActionArea
        component={LinkBase}
        to={`/${resource}?${listQuery}`}
        sx={{ p: 2, height: '100%' }}
      >
        <Stack
          direction="row"
          sx={{ mb: 1, alignItems: 'center', justifyContent: 'space-between' }}
        >
          <Typography component="span" sx={{ fontSize: 30, fontWeight: 700 }}>
            {isPending ? (
              <Skeleton width={32} />
            ) : (
              (data?.totalCount.toLocaleString('en-GB') ?? '–')
            )}
          </Typography>
          <Avatar variant="rounded" sx={tones[data?.totalCount > 0 ? tone : 'neutral']}>
            <Icon />
          </Avatar>
        </Stack>
        <Typography variant="body2" color="text.secondary">
          {label}
        </Typography>
      </CardActionArea>
    </Card>
  );
}

export function QueueTiles() {
  const hasRole = useRoleCheck();
  const queues = QUEUES.filter(({ staffRole = 'service' }) => hasRole(staffRole));

  return (
    <Box
      component="section"
      aria-label="Waiting"
      sx={{
        display: 'grid',
        gap: 2,
        mt: 2,
        gridTemplateColumns: 'repeat(auto-fit, minmax(160px, 1fr))',
      }}
    >
      {queues.map((queue) => (
        <QueueTile key={queue.resource} {...queue} />
      ))}
    </Box>
  );
}
