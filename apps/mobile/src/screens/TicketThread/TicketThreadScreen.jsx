import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText/AppText';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useMarkAllNotificationsRead } from '../../hooks/useNotifications';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { useTicket } from '../../hooks/useTickets';
import { MessageBubble } from './components/MessageBubble';
import { ReplyComposer } from './components/ReplyComposer';
import { TicketSubject } from './components/TicketSubject';
import { useStyles } from './TicketThreadScreen.styles';

export function TicketThreadScreen({ navigation, route }) {
  const { ticketId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const [sentReplyCount, setSentReplyCount] = useState(0);
  const ticketQuery = useTicket(ticketId);
  const refreshControl = useQueryRefresh(ticketQuery);
  const { mutate: markNotificationsRead } = useMarkAllNotificationsRead();
  const ticket = ticketQuery.data;
  const { number, status, updatedAt } = ticket ?? {};
  const isCurrent = ticketQuery.isFetchedAfterMount && ticketQuery.isSuccess;

  useLayoutEffect(() => {
    if (number) {
      navigation.setOptions({ title: t('tickets.number', { number }) });
    }
  }, [navigation, number, t]);

  useEffect(() => {
    if (isCurrent) {
      markNotificationsRead({ subjectId: ticketId });
    }
  }, [isCurrent, markNotificationsRead, ticketId, updatedAt]);

  function scrollToLatestMessage() {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  const composer = ticket && (
    <ReplyComposer
      key={sentReplyCount}
      ticketId={ticketId}
      onSent={() => setSentReplyCount(sentReplyCount + 1)}
    />
  );

  // The keyboard covers the home bar, for which ScreenFrame has already left room.
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <ScreenFrame query={ticketQuery} footer={composer}>
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          onLayout={scrollToLatestMessage}
          onContentSizeChange={scrollToLatestMessage}
          contentContainerStyle={styles.content}
        >
          {ticket ? (
            <>
              <TicketSubject ticket={ticket} />
              {ticket.messages.map((message) => (
                <MessageBubble key={message.id} message={message} />
              ))}
              <AppText variant="metadata" color="muted" align="center">
                {t(`tickets.statusHints.${status}`)}
              </AppText>
            </>
          ) : (
            <QueryFallback query={ticketQuery} />
          )}
        </ScrollView>
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}
