import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: '설정',
  name: { title: '내 이름', label: '이름', hint: '같은 부서 사람들에게 보이는 이름이에요.' },
  class: {
    title: '내 반',
    hint: '첫 기록을 쓰기 전까지는 직접 반을 바꿀 수 있어요. 그 뒤에는 교역자가 바꿔 드려요.',
    action: '반 바꾸기',
  },
  account: '내 계정',
  email: {
    title: '이메일 바꾸기',
    hint: '로그인할 때 써요. 메일은 보내지 않아요.',
    taken: '다른 계정이 쓰고 있는 이메일이에요.',
    changed: '이메일을 바꿨어요',
  },
  password: {
    title: '비밀번호 바꾸기',
    forgot: '잊으셨다면 재설정 코드를 받은 뒤, 로그아웃하고 ‘비밀번호를 잊었어요’를 눌러 주세요.',
    wrong: '지금 비밀번호가 맞지 않아요.',
    hint: '다른 휴대폰과 브라우저에서는 로그아웃돼요.',
    changed: '비밀번호를 바꿨어요',
  },
  erase: {
    title: '계정 삭제',
    goes: '이름과 이메일, 비밀번호가 영구히 지워지고 모든 부서에서 나가게 돼요.',
    stays: '그동안 쓴 출석과 메모, 브리핑은 이름 없이 부서에 남아요.',
    backups: '서버의 백업에는 보관 기간이 끝날 때까지 이름과 이메일이 남아 있어요.',
    question: '계정을 영구히 삭제할까요?',
    confirm: '영구 삭제',
    done: '계정을 삭제했어요',
  },
  unsentLost_one: '아직 보내지 못한 기록이나 쓰다 만 글 {{count}}개가 함께 지워져요.',
  unsentLost_other: '아직 보내지 못한 기록이나 쓰다 만 글 {{count}}개가 함께 지워져요.',
  language: '언어',
  reminders: {
    title: '알림',
    toggle: '주일 기록 알림',
    detail: '주일 오후 1시에 우리 반에 미기록 학생이 있으면 알려 드려요',
    push: '이 앱은 푸시 알림을 보내지 않아서 휴대폰이 울리지 않아요. 따로 켤 설정도 없어요. 답글과 브리핑, 기록 알림은 앱을 열면 홈에 보여요.',
  },
  roles: { teacher: '교사', minister: '교역자' },
  departments: {
    title: '내 부서',
    pending: '승인 대기 중',
    archived: '보관됨',
    join: '다른 부서에 가입하기',
    switched: '{{name}} 화면으로 바뀌었어요',
  },
  leave: {
    action: '이 부서에서 나가기',
    title: '{{name}}에서 나갈까요?',
    hint: '이 부서의 기록과 쓰다 만 브리핑이 이 휴대폰에서 지워져요. 그동안 쓴 기록은 부서에 남아요. 다시 들어오려면 PIN이 필요하고, 기록을 쓴 적이 있으면 교역자의 승인도 받아야 해요.',
    confirm: '나가기',
    closed: '닫힌 부서({{name}})에서 나가기',
  },
};
