import DuplicateIcon from '@mui/icons-material/ContentCopyOutlined';
import { Typography } from '@mui/material';
import { CreateButton, EditButton, FunctionField, NumberField } from 'react-admin';
import { DetailPage } from '../../../components/DetailPage';
import { DownloadButton } from '../../../components/DownloadButton';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { PublicationField } from '../../../components/Publication';
import { QueryResult } from '../../../components/QueryResult';
import { RoleGate } from '../../../components/RoleGate';
import { useApiQuery } from '../../../hooks/useApi';

function Results({ path, record, listFigures, renderAnswers }) {
  const query = useApiQuery(`${path}/results`);
  const { title, description, questions, points, passMark, productLine } = record;
  const copy = { title: `${title} (copy)`, description, questions, points, passMark, productLine };
  const actions = (
    <>
      <RoleGate staffRole="administrator">
        <DownloadButton path={`${path}/export`} fileName={title} />
      </RoleGate>
      <CreateButton label="Duplicate" icon={<DuplicateIcon />} state={{ record: copy }} />
      <EditButton />
    </>
  );

  return (
    <QueryResult query={query}>
      {(results) => (
        <>
          <Panel title="Results" actions={actions}>
            <FieldGrid>
              <PublicationField label="Publication" />
              <NumberField source="points" />
              {listFigures(results, record).map(({ label, value }) => (
                <FunctionField key={label} label={label} render={() => value} />
              ))}
            </FieldGrid>
          </Panel>
          {results.questions.map((question, index) => (
            <Panel key={index} title={`${index + 1}. ${question.text}`}>
              {results.attemptCount > 0 ? (
                renderAnswers(question, results.attemptCount, index)
              ) : (
                <Typography color="text.secondary">No answers yet.</Typography>
              )}
            </Panel>
          ))}
        </>
      )}
    </QueryResult>
  );
}

/**
 * The results of a quiz or survey. `listFigures(results, record)` returns `{label, value}` items,
 * and `renderAnswers(question, attemptCount, questionIndex)` fills the panel of a question.
 */
export function ResultsPage({ resource, ...resultsProps }) {
  return (
    <DetailPage>
      {(record) => <Results path={`/${resource}/${record.id}`} record={record} {...resultsProps} />}
    </DetailPage>
  );
}
