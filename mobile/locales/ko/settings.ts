import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: '설정',
  name: { title: '내 이름', label: '이름', hint: '같은 부서 사람들에게 보이는 이름이에요.' },
  language: '언어',
  reminders: {
    title: '알림',
    toggle: '주일 기록 알림',
    detail: '주일 오후 1시에 우리 반에 미기록 학생이 있으면 알려 드려요',
    push: '이 앱은 푸시 알림을 보내지 않아서 휴대폰이 울리지 않아요. 답글과 브리핑, 기록 알림은 앱을 열 때마다 홈에 보여요. 푸시를 받으려면 푸시 서비스가 연결된 앱을 설치하고, 휴대폰 설정에서 알림을 허용해야 해요.',
  },
  roles: { teacher: '교사', minister: '교역자' },
  departments: {
    title: '내 부서',
    pending: '승인 대기 중',
    archived: '보관됨',
    join: '다른 부서에 가입하기',
  },
  leave: {
    action: '이 부서에서 나가기',
    title: '{{name}}에서 나갈까요?',
    hint: '이 부서의 학생을 더 이상 볼 수 없어요. 그동안 쓴 기록은 부서에 남아요. 다시 들어오려면 PIN이 필요해요.',
    unsent: '아직 보내지 못한 기록은 다시 가입해야 보낼 수 있어요.',
    confirm: '나가기',
  },
};
