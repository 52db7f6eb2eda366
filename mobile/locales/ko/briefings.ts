import type * as en from '../en/briefings';

export const briefings: typeof en.briefings = {
  priority: { label: '중요도', normal: '보통', urgent: '긴급' },
  status: { open: '진행 중', closed: '완료', unread: '안 읽음' },
  sent: { briefing: '브리핑을 보냈어요', comment: '답글을 보냈어요' },
  onlyMinister: '이 부서에 다른 교역자가 없어서, 보내도 받는 사람이 없어요.',
  authorLeft: '쓴 분이 부서를 떠나서 답글을 볼 수 없어요.',
  drafts: {
    title: '쓰던 글',
    unsent: '보내지 않음',
    keptAfterFailure: '보내지 못했어요. 쓴 글은 홈에 있어요.',
  },
  compose: {
    title: '브리핑 보내기',
    noPush: '긴급 브리핑도 교역자가 앱을 열어야 볼 수 있어요. 급한 일은 전화해 주세요.',
    body: '교역자에게 전할 내용',
    audience: '나와 부서 교역자만 읽을 수 있어요.',
    send: '보내기',
  },
  box: {
    title: '브리핑함',
    empty: '브리핑이 없어요',
    teacherHint: '출석부에서 학생 이름을 누르면 브리핑을 보낼 수 있어요.',
    ministerHint: '선생님들이 보낸 브리핑이 여기에 모여요.',
    closedHint: '교역자가 완료한 브리핑이 여기에 모여요.',
    unreadHint: '브리핑과 답글을 모두 읽었어요.',
    unreadCount: '안 읽은 글 {{number}}개',
    openCount_one: '진행 중인 브리핑 {{count}}건',
    openCount_other: '진행 중인 브리핑 {{count}}건',
  },
  thread: {
    title: '브리핑',
    openStudent: '학생 기록 보기',
    noComments: '아직 답글이 없어요',
    comment: '답글',
    send: '답글 보내기',
    close: '완료로 표시',
    reopen: '다시 열기',
    closedHint: '완료된 브리핑이에요. 답글을 쓰면 다시 열려요.',
  },
};

export const notifications: typeof en.notifications = {
  title: '알림',
  seeAll: '알림 모두 보기',
  empty: '알림이 없어요',
  emptyHint: '답글과 새 브리핑, 기록 알림이 여기에 모여요.',
  moreUnread: '안 읽은 브리핑 더 보기',
  types: {
    reply: '{{name}} 브리핑에 답글이 왔어요',
    newBriefing: '{{name}} 학생의 새 브리핑',
    reminder: '{{name}}에 미기록 학생이 있어요',
  },
};
