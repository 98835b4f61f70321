import { Box, Link, Typography } from '@mui/material';
import { DataTable, SelectInput } from 'react-admin';
import { CaptionedCell } from '../../../../components/CaptionedCell';
import { ListPage } from '../../../../components/ListPage';
import { StateField } from '../../../../components/StateField';
import { formatFileSize, formatNumber } from '../../../../formatters';
import { useApiQuery } from '../../../../hooks/useApi';
import { formatProduct, ProductInput, ProductLink } from '../../products/ProductReferences';
import { SparePartLink } from '../../spare-parts/SparePartReferences';
import { WebmWarning } from '../WebmWarning';
import { FileActions, FileCountsPanel } from './ImportedFileActions';

const POLL_INTERVAL_MS = 3000;

const STATE_CHOICES = [
  { id: 'waiting', name: 'Waiting', tone: 'neutral' },
  { id: 'done', name: 'Done', tone: 'success' },
  { id: 'failed', name: 'Failed', tone: 'danger' },
];

const FILTERS = [
  <SelectInput key="state" source="state" choices={STATE_CHOICES} emptyText="All" alwaysOn />,
  <ProductInput
    key="materialNumber"
    source="materialNumber"
    label="Missing from product"
    sx={{ width: 380 }}
    alwaysOn
  />,
];

/** `source` stays text: it comes from an imported file, and can be any address. */
function renderSource({ source, url }) {
  const fileName =
    source
      .replace(/[?#].*/, '')
      .split(/[/\\]/)
      .at(-1) || source;
  return (
    <Box sx={{ overflowWrap: 'anywhere' }}>
      {url ? (
        <Link href={url} target="_blank" rel="noreferrer">
          {fileName}
        </Link>
      ) : (
        fileName
      )}
      {fileName !== source && (
        <Typography variant="caption" component="div" color="text.secondary">
          {source}
        </Typography>
      )}
      <WebmWarning fileName={url ?? source} />
    </Box>
  );
}

function renderUses({ firstProduct, firstSparePart, productCount, sparePartCount, format }) {
  const otherCount = productCount + sparePartCount - 1;
  return (
    <CaptionedCell caption={otherCount > 0 && `and ${formatNumber(otherCount)} more`}>
      {firstProduct && (
        <ProductLink
          materialNumber={firstProduct.materialNumber}
          tabPath={format === 'picture' ? 'pictures' : 'files'}
        >
          {formatProduct(firstProduct)}
        </ProductLink>
      )}
      {!firstProduct && firstSparePart && (
        <SparePartLink partNumber={firstSparePart.partNumber}>
          {firstSparePart.name} ({firstSparePart.partNumber})
        </SparePartLink>
      )}
    </CaptionedCell>
  );
}

function renderState({ state, isDownload, errorMessage, sizeBytes }) {
  const captions = {
    waiting: isDownload ? 'In the download queue' : 'Needs an upload with this name',
    done: formatFileSize(sizeBytes),
    failed: errorMessage,
  };
  return (
    <CaptionedCell caption={captions[state]}>
      <StateField source="state" choices={STATE_CHOICES} />
    </CaptionedCell>
  );
}

function isDownloading({ state, isDownload }) {
  return state === 'waiting' && isDownload;
}

export function ImportedFileList() {
  const { data: counts } = useApiQuery('/imported-files/counts', undefined, {
    refetchInterval: ({ state }) => state.data?.waitingDownloadCount > 0 && POLL_INTERVAL_MS,
  });

  function getListInterval({ state }) {
    const hasDownloads = counts?.waitingDownloadCount > 0 || state.data?.data.some(isDownloading);
    return hasDownloads ? POLL_INTERVAL_MS : false;
  }

  return (
    <>
      {counts && <FileCountsPanel counts={counts} />}
      <ListPage
        sort={{ field: 'source', order: 'ASC' }}
        searchLabel="File name, address or cause"
        filters={FILTERS}
        queryOptions={{ refetchInterval: getListInterval }}
        emptyMessage="No files yet. They appear here when an import has a column of addresses or file names."
        rowClick={false}
      >
        <DataTable.Col source="source" label="File" render={renderSource} sx={{ width: '34%' }} />
        <DataTable.Col label="For" render={renderUses} />
        <DataTable.Col
          label="State"
          render={renderState}
          sx={{ width: 250, overflowWrap: 'anywhere' }}
        />
        <DataTable.Col sx={{ width: 150 }} field={FileActions} />
      </ListPage>
    </>
  );
}
