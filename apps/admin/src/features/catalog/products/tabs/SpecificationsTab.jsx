import { Table, TableBody, TableCell, TableRow, Typography } from '@mui/material';

export function SpecificationsTab({ product }) {
  const entries = Object.entries(product.specs);
  if (entries.length === 0) {
    return (
      <Typography color="text.secondary">
        No specifications yet. Choose Edit to add some.
      </Typography>
    );
  }
  return (
    <Table aria-label="Specifications">
      <TableBody>
        {entries.map(([label, value]) => (
          <TableRow key={label} sx={{ overflowWrap: 'anywhere' }}>
            <TableCell component="th" scope="row" sx={{ width: '30%', color: 'text.secondary' }}>
              {label}
            </TableCell>
            <TableCell>{value}</TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
