import { Box, Link, Stack, Typography } from '@mui/material';
import { TimestampField } from '../../../components/DateFields';
import { tones } from '../../../theme';

const PHOTO_STYLE = {
  display: 'block',
  width: 132,
  height: 132,
  objectFit: 'cover',
  borderRadius: 1,
};

function Message({ message, userName }) {
  const { fromStaff, administratorName, text, photoUrls } = message;
  const { backgroundColor } = fromStaff ? tones.primary : tones.neutral;
  const alignSelf = fromStaff ? 'flex-end' : 'flex-start';

  return (
    <Stack
      component="article"
      spacing={1}
      sx={{ alignSelf, backgroundColor, maxWidth: '85%', p: 2, borderRadius: 1.5 }}
    >
      <Typography variant="body2" color="text.secondary">
        <strong>{fromStaff ? administratorName : userName}</strong>
        {' · '}
        <TimestampField record={message} source="at" />
      </Typography>
      {text && (
        <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Typography>
      )}
      {photoUrls.length > 0 && (
        <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
          {photoUrls.map((url, index) => (
            <Link key={index} href={url} target="_blank" rel="noreferrer">
              <Box component="img" src={url} alt={`Photo ${index + 1}`} sx={PHOTO_STYLE} />
            </Link>
          ))}
        </Box>
      )}
    </Stack>
  );
}

export function TicketThread({ messages, userName }) {
  return (
    <Stack spacing={1.5}>
      {messages.map((message) => (
        <Message key={message.id} message={message} userName={userName} />
      ))}
    </Stack>
  );
}
