import { Table, TableBody, TableCell, TableRow, Typography } from '@mui/material';

export function SpecificationsTab({ product: { specs, specLabels } }) {
  if (specLabels.length === 0) {
    return (
      <Typography color="text.secondary">
        No specifications yet. Choose Edit to add some.
      </Typography>
    );
  }
  return (
    <Table aria-label="Specifications">
      <TableBody>
        {specLabels.map((label) => (
          <TableRow key={label} sx={{ overflowWrap: 'anywhere' }}>
            <TableCell component="th" scope="row" sx={{ width: '30%', color: 'text.secondary' }}>
              {label}
            </TableCell>
            <TableCell>{specs[label]}</TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
