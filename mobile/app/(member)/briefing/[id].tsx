import { shownName, type BriefingComment } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Byline } from '@/components/briefings/byline';
import { CommentBox } from '@/components/briefings/comment-box';
import {
  Button,
  Card,
  IconButton,
  LoadingScreen,
  RetryNotice,
  Screen,
  Text,
  usePullToRefresh,
} from '@/components/ui';
import { useOtherDepartmentName, useThread, type Thread } from '@/hooks/briefings/briefings';
import { useMe, useMembership } from '@/hooks/session/account';
import { useCall, type Loadable } from '@/hooks/session/requests';
import { useWords } from '@/hooks/ui/dates';
import { toastFailure } from '@/hooks/ui/error-text';
import { openStudent } from '@/lib/navigation';
import { personName } from '@/lib/person-name';
import { failureCode, isRefusal } from '@/services/api/api-error';

function Comment({ comment }: { comment: BriefingComment }): ReactElement {
  const { t, ago } = useWords();
  const isOwn = comment.authorId === useMembership().userId;
  return (
    <View className={`gap-1 rounded-card p-4 ${isOwn ? 'ml-8 bg-action-soft' : 'mr-8 bg-card'}`}>
      <Byline parts={[personName(t, comment.authorName), ago(comment.createdAt)]} />
      <Text selectable>{comment.body}</Text>
    </View>
  );
}

function StatusButton({ thread: { id, status } }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const setStatus = useCall('updateBriefing');
  const isOpen = status === 'open';
  const body = { status: isOpen ? 'closed' : 'open' } as const;
  return (
    <Button
      variant="outline"
      icon={isOpen ? 'circleCheck' : 'rotateCcw'}
      label={t(isOpen ? 'briefings.thread.close' : 'briefings.thread.reopen')}
      busy={setStatus.isPending}
      onPress={() => setStatus.mutate({ params: { id }, body }, { onError: toastFailure })}
    />
  );
}

function ThreadPage({ thread, query }: { thread: Thread; query: Loadable }): ReactElement {
  const { t, day } = useWords();
  const role = useMe().memberships.find((held) => held.departmentId === thread.departmentId)?.role;
  const department = useOtherDepartmentName(thread.departmentId);
  const studentName = shownName({ name: thread.studentName, nameTag: thread.nameTag });
  const isClosed = thread.status === 'closed';
  const scroll = useRef<ScrollView>(null);
  // The newest comment is what the reader came for when it is unread, or is her own.
  const followsEnd = useRef(false);
  const showEnd = (): void => {
    followsEnd.current ||= thread.unread && thread.comments.length > 0;
    if (followsEnd.current) scroll.current?.scrollToEnd({ animated: false });
  };
  return (
    <Screen
      title={studentName}
      subtitle={`${department ?? t('briefings.thread.title')} · ${t(`briefings.status.${thread.status}`)}`}
      action={
        <IconButton
          icon="notebookText"
          tone="action"
          label={t('briefings.thread.openStudent')}
          onPress={() => openStudent(thread.studentId)}
        />
      }
      footer={
        <CommentBox
          key={thread.id}
          thread={thread}
          studentName={studentName}
          onSent={() => (followsEnd.current = true)}
        />
      }
    >
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(query.refetch)}
        onContentSizeChange={showEnd}
        contentContainerClassName="gap-3 p-4"
      >
        <Card className="gap-2 p-4">
          <Byline
            parts={[personName(t, thread.authorName), day(thread.createdAt)]}
            isUrgent={thread.priority === 'urgent'}
          />
          <Text selectable>{thread.body}</Text>
        </Card>
        {thread.comments.map((comment) => (
          <Comment key={comment.id} comment={comment} />
        ))}
        {(isClosed || thread.comments.length === 0) && (
          <Text tone="quiet" className="p-3 text-center">
            {t(isClosed ? 'briefings.thread.closedHint' : 'briefings.thread.noComments')}
          </Text>
        )}
        {/* The comment box already says when there is no connection. */}
        {failureCode(query.error) !== 'offline' && <RetryNotice query={query} />}
        {role === 'minister' && <StatusButton thread={thread} />}
      </ScrollView>
    </Screen>
  );
}

export default function BriefingThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(useLocalSearchParams<{ id: string }>().id);
  if (!thread.data || isRefusal(thread.error))
    return <LoadingScreen title={t('briefings.thread.title')} query={thread} />;
  return <ThreadPage thread={thread.data} query={thread} />;
}
