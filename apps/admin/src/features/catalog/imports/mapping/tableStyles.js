export const TABLE_FRAME_STYLE = { border: 1, borderColor: 'divider', borderRadius: '12px' };

export const SINGLE_LINE_STYLE = {
  maxWidth: 260,
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
};
