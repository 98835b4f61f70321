import { createTheme } from '@mui/material';
import { defaultLightTheme } from 'react-admin';

export const colors = {
  primary: '#2563EB',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  muted: '#475569',
};

export const tones = {
  neutral: { color: colors.muted, backgroundColor: '#E8EDF4' },
  primary: { color: '#1D4ED8', backgroundColor: '#DBEAFE' },
  success: { color: '#047857', backgroundColor: '#D1FAE5' },
  warning: { color: '#92400E', backgroundColor: '#FEF3C7' },
  danger: { color: '#B91C1C', backgroundColor: '#FEE2E2' },
  Bronze: { color: '#7C2D12', backgroundColor: '#FED7AA' },
  Silver: { color: '#334155', backgroundColor: '#E2E8F0' },
  Gold: { color: '#713F12', backgroundColor: '#FDE047' },
};

const BORDER = `1px solid ${colors.border}`;
const NARROW_VIEWPORT = '@media (max-width: 1199px)';
const INPUT_PROPS = { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true };

export const theme = createTheme({
  palette: {
    primary: { main: colors.primary },
    secondary: { main: colors.primary },
    success: { main: tones.success.color },
    warning: { main: tones.warning.color },
    error: { main: tones.danger.color },
    background: { default: colors.page, paper: colors.card },
    text: { primary: colors.text, secondary: colors.muted },
    divider: colors.border,
  },
  shape: { borderRadius: 10 },
  sidebar: { width: 248, closedWidth: 0 },
  typography: {
    fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
    h5: { fontSize: 22, fontWeight: 700 },
    h6: { fontSize: 18, fontWeight: 700 },
    button: { textTransform: 'none', fontWeight: 600 },
  },
  components: {
    ...defaultLightTheme.components,
    MuiAppBar: { styleOverrides: { root: { boxShadow: 'none', borderBottom: BORDER } } },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: { root: { borderRadius: 12 } },
    },
    MuiCard: { styleOverrides: { root: { borderRadius: 18, border: BORDER, boxShadow: 'none' } } },
    MuiDialog: { styleOverrides: { paper: { borderRadius: 24, padding: 8 } } },
    MuiFormControl: { defaultProps: INPUT_PROPS },
    MuiTextField: { defaultProps: INPUT_PROPS },
    MuiTableCell: {
      styleOverrides: {
        root: {
          padding: '10px 16px',
          borderColor: colors.border,
          [NARROW_VIEWPORT]: {
            paddingInline: 8,
            '& > .MuiStack-root': { flexWrap: 'wrap', rowGap: 4 },
          },
        },
        head: {
          color: colors.muted,
          fontWeight: 600,
          whiteSpace: 'nowrap',
          [NARROW_VIEWPORT]: { whiteSpace: 'normal' },
        },
      },
    },
    // A table that is wider than its card scrolls inside it, instead of widening the page.
    RaDataTable: {
      styleOverrides: { root: { '& .RaDataTable-tableWrapper': { overflowX: 'auto' } } },
    },
    RaLayout: {
      styleOverrides: {
        root: { minWidth: 0, '& .RaLayout-content': { minWidth: 0, padding: '8px 24px 24px' } },
      },
    },
    RaList: {
      styleOverrides: {
        root: {
          '& .RaList-main': { minWidth: 0 },
          '& .RaList-content': { marginTop: 8, overflow: 'hidden' },
        },
      },
    },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          borderRadius: 10,
          marginLeft: 12,
          paddingBlock: 4,
          fontSize: 14,
          '&.RaMenuItemLink-active': { ...tones.primary, fontWeight: 600 },
          '& .RaMenuItemLink-icon': { color: 'inherit', minWidth: 34 },
        },
      },
    },
    RaNumberField: { defaultProps: { locales: 'en-GB' } },
    RaShow: { styleOverrides: { root: { '& .RaShow-card': { minWidth: 0 } } } },
    RaToolbar: { styleOverrides: { root: { backgroundColor: colors.page, borderTop: BORDER } } },
  },
});
