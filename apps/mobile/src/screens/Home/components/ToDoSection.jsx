import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OfferStatePill } from '../../../components/after-sales/CustomerRequestCard/OfferStatePill';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Section } from '../../../components/ui/Section/Section';
import { useQueuedChangeCounts } from '../../../hooks/useProjects';
import { formatProductName } from '../../../utils/productNames';

// Limits the request and project rows, so that the other entries need little scrolling.
const MAX_ROW_COUNT = 3;

function ToDoRow({ text, routeName, params, children, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow onPress={() => navigation.navigate(routeName, params)} {...rowProps}>
      {Boolean(text) && (
        <AppText variant="metadata" color="muted" numberOfLines={2}>
          {text}
        </AppText>
      )}
      {children}
    </ListRow>
  );
}

/** `toDo` is missing until Home has loaded, but rejected changes are known on the phone. */
export function ToDoSection({ toDo = {} }) {
  const { t } = useTranslation();
  const { rejectedCount } = useQueuedChangeCounts();
  const {
    safetyNotices = [],
    customerRequests = [],
    lapsingWarranties = [],
    ticketReplies = [],
  } = toDo;
  const furtherRequestCount = customerRequests.length - MAX_ROW_COUNT;
  const furtherProjectCount = lapsingWarranties.length - MAX_ROW_COUNT;

  if (Object.values(toDo).flat().length + rejectedCount === 0) {
    return null;
  }
  return (
    <Section title={t('home.toDo.title')}>
      <ListGroup>
        {safetyNotices.map(({ id, title, product }) => (
          <ToDoRow
            key={id}
            icon="warning-outline"
            tone="danger"
            title={title}
            text={t('home.toDo.safetyNotice', { productName: formatProductName(product) })}
            routeName="SafetyNotice"
            params={{ noticeId: id, notification: { subjectId: id } }}
          />
        ))}
        {customerRequests.slice(0, MAX_ROW_COUNT).map((request) => (
          <ToDoRow
            key={request.id}
            icon="people-outline"
            title={t('home.toDo.customerRequest', { postcode: request.postcode })}
            text={request.description}
            routeName="CustomerRequestDetail"
            params={{ requestId: request.id }}
          >
            <OfferStatePill request={request} />
          </ToDoRow>
        ))}
        {furtherRequestCount > 0 && (
          <ToDoRow
            icon="people-outline"
            title={t('home.toDo.furtherRequests', { count: furtherRequestCount })}
            routeName="CustomerRequestList"
          />
        )}
        {lapsingWarranties
          .slice(0, MAX_ROW_COUNT)
          .map(({ projectId, consumerName, recordCount, lastGrantDate }) => (
            <ToDoRow
              key={projectId}
              icon="hourglass-outline"
              tone="warning"
              title={t('home.toDo.lapsingWarranties', { count: recordCount, lastGrantDate })}
              text={consumerName}
              routeName="ProjectDetail"
              params={{ projectId }}
            />
          ))}
        {furtherProjectCount > 0 && (
          <ToDoRow
            icon="hourglass-outline"
            tone="warning"
            title={t('home.toDo.furtherProjects', { count: furtherProjectCount })}
            routeName="ProjectList"
            params={{ filter: 'extendable' }}
          />
        )}
        {ticketReplies.map(({ id, number, replyExcerpt }) => (
          <ToDoRow
            key={id}
            icon="chatbubbles-outline"
            title={t('home.toDo.ticketReply', { number })}
            text={replyExcerpt}
            routeName="TicketThread"
            params={{ ticketId: id }}
          />
        ))}
        {rejectedCount > 0 && (
          <ToDoRow
            icon="alert-circle-outline"
            tone="danger"
            title={t('home.toDo.rejectedChanges', { count: rejectedCount })}
            text={t('home.toDo.rejectedChangesHint')}
            routeName="ProjectList"
          />
        )}
      </ListGroup>
    </Section>
  );
}
