import { Box, Card, LinearProgress, Stack } from '@mui/material';
import { EditButton, TabbedShowLayout, TextField } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { RecordImage } from '../../../components/RecordImage';
import { formatNumber } from '../../../formatters';
import { MissingFilesNotice } from '../media/imported-files/MissingFilesNotice';
import { formatProductName } from './productNames';
import { PRODUCT_TABS } from './tabs';

function SummaryPanel({ product }) {
  return (
    <Panel title={formatProductName(product)} actions={<EditButton variant="outlined" />}>
      <Stack direction="row" sx={{ gap: 3, alignItems: 'center' }}>
        <RecordImage imageUrl={product.imageUrl} height={88} />
        <Box sx={{ flex: 1 }}>
          <FieldGrid>
            <TextField source="materialNumber" />
            <TextField source="ean" label="EAN" emptyText="–" />
            <TextField source="category" emptyText="–" />
            <TextField source="series" emptyText="–" />
            <TextField source="finish" emptyText="–" />
            <TextField source="modelNumber" emptyText="–" />
            <TimestampField source="updatedAt" label="Last changed" />
          </FieldGrid>
        </Box>
      </Stack>
    </Panel>
  );
}

function ProductTabs({ product }) {
  return (
    <Card>
      <TabbedShowLayout sx={{ '& .RaTabbedShowLayout-content': { p: 2.5 } }}>
        {PRODUCT_TABS.map(({ path, label, getCount, Content }) => (
          <TabbedShowLayout.Tab
            key={path}
            path={path}
            label={label}
            count={getCount && formatNumber(getCount(product))}
          >
            <Stack spacing={2}>
              <Content product={product} />
            </Stack>
          </TabbedShowLayout.Tab>
        ))}
      </TabbedShowLayout>
    </Card>
  );
}

export function ProductDetail() {
  return (
    <DetailPage>
      {(product) => (
        <>
          <SummaryPanel product={product} />
          <MissingFilesNotice materialNumber={product.materialNumber} />
          {/* Until the product has loaded, react-admin supplies its list row, without details. */}
          {product.specs ? <ProductTabs product={product} /> : <LinearProgress />}
        </>
      )}
    </DetailPage>
  );
}
