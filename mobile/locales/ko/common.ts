import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: '사역기록',
  back: '뒤로',
  cancel: '취소',
  gotIt: '확인',
  retry: '다시 시도',
  save: '저장',
  saved: '저장됨',
  loading: '불러오는 중',
  showMore: '더 보기',
  unread: '읽지 않음',
  formerMember: '탈퇴한 사용자',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  overLimit: '{{excess}}자 초과',
  offlineBanner: '오프라인 – 연결되면 보내요',
  offlineHint: '서버에 연결되면 불러올게요.',
  restOffline: '나머지는 인터넷 연결이 필요해요. 휴대폰에 있는 내용만 보여요.',
  noAccessHint:
    '삭제됐거나 볼 수 없는 내용이에요. 기록은 그 부서에서만, 브리핑은 쓴 분과 교역자만 볼 수 있어요.',
  pageMissing: '없는 화면이에요',
  goHome: '홈으로',
  crashed: '문제가 생겼어요',
  crashedHint: '쓰신 내용은 이 휴대폰에 그대로 있어요.',
  tabs: { home: '홈', department: '부서', briefings: '브리핑함', settings: '설정' },
  dates: { day: 'M월 d일', dayWithYear: 'yyyy년 M월 d일' },
  signOut: {
    action: '로그아웃',
    unsent_one: '아직 보내지 못한 기록이 {{count}}개 있어요',
    unsent_other: '아직 보내지 못한 기록이 {{count}}개 있어요',
    unsentHint:
      '남겨 두면 다시 로그인할 때까지 이 휴대폰에 보관해요. 출석과 메모는 그때 자동으로 보내 드려요.',
    keep: '남겨 두고 로그아웃',
    discard: '지우고 로그아웃',
  },
};

export const problems: typeof en.problems = {
  required: '내용을 입력해 주세요',
  tooLong: '너무 길어요',
  unstorable: '저장할 수 없는 문자가 들어 있어요',
  email: 'name@example.org 같은 이메일 주소를 입력해 주세요',
  passwordLength: '8자 이상 128자 이하로 입력해 주세요',
  pin: 'PIN은 숫자 4자리예요',
  code: '코드는 영문과 숫자 8자리예요',
  year: '2018처럼 연도를 입력해 주세요',
  weekKey: '주일을 골라 주세요',
  emailDomain: '@ 뒷부분을 확인해 주세요. naver.com 같은 모양이어야 해요',
};

export const forms: typeof en.forms = {
  leaveTitle: '저장하지 않고 나갈까요?',
  leaveHint: '여기에 입력한 내용이 사라져요.',
  leave: '지우고 나가기',
  unsentTitle: '아직 보내지 않았어요',
  unsentHint: '남겨 둔 글은 이 화면에 다시 와서 보낼 수 있어요.',
  keepDraft: '남겨 두고 나가기',
  notQueued: '인터넷 연결이 필요해요. 자동으로 보내지지 않으니, 연결되면 다시 눌러 주세요.',
  unconfirmed: '보내지 못했어요. 다시 시도해 주세요. 두 번 보내지지는 않아요.',
  earlierArrived:
    '고치기 전 내용이 이미 전달됐어요. 지금 내용도 따로 보내려면 한 번 더 눌러 주세요.',
};
