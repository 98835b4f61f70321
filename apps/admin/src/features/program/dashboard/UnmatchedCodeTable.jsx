import { Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { CalendarDateField } from '../../../components/DateFields';

export function UnmatchedCodeTable({ unmatchedCodes, dayCount }) {
  if (unmatchedCodes.length === 0) {
    return (
      <Typography color="text.secondary">
        No unknown code was scanned in the last {dayCount} days.
      </Typography>
    );
  }
  return (
    <Table>
      <TableHead>
        <TableRow>
          <TableCell>Code</TableCell>
          <TableCell align="right">Scans in {dayCount} days</TableCell>
          <TableCell align="right">Installers</TableCell>
          <TableCell align="right">Last scanned</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {unmatchedCodes.map((row) => (
          <TableRow key={row.code}>
            <TableCell sx={{ overflowWrap: 'anywhere' }}>{row.code}</TableCell>
            <TableCell align="right">{row.scanCount.toLocaleString('en-GB')}</TableCell>
            <TableCell align="right">{row.userCount.toLocaleString('en-GB')}</TableCell>
            <TableCell align="right">
              <CalendarDateField record={row} source="lastScannedOn" />
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
