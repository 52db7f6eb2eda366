import type * as en from '../en/home';

export const home: typeof en.home = {
  sunday: {
    today: '오늘은 {{date}} 주일',
    tomorrow: '내일은 {{date}} 주일',
    inDays: '{{date}} 주일까지 {{days}}일',
  },
  recorded: '이번 주 기록',
  continue: '이어서 기록하기',
  lastSunday: '지난 주일, {{date}}',
  recordedFor: '지난 주일({{date}}) 기록',
  record: '{{date}} 기록하기',
  finish: '{{date}} 기록 마무리하기',
  addMemos: '{{date}} 메모 남기기',
  seeAttendance: '{{date}} 출석 현황',
  seeThisWeek: '이번 주 보기 · {{date}}',
  substitute: '대리 교사',
  notSeen: '요즘 못 본 아이',
  otherClasses: '함께 맡은 반',
  classes: '반별 기록',
  noClass: '아직 맡은 반이 없어요',
  noClassHint: '교역자에게 반 배정을 부탁해 주세요. 그동안 모든 반을 볼 수 있어요.',
  chooseClass: '맡은 반 고르기',
  chooseClassHint: '직접 고르거나, 교역자에게 배정을 부탁해 주세요.',
  seeClasses: '부서 현황 보기',
};

export const install: typeof en.install = {
  kakaoTitle: '브라우저에서 열어 주세요',
  kakaoWhy: '카카오톡 안에서는 인터넷이 끊기면 앱이 열리지 않을 수 있고, 설치도 할 수 없어요.',
  openInBrowser: '브라우저에서 열기',
  kakaoMenu: '열리지 않으면 카카오톡 메뉴에서 ‘다른 브라우저로 열기’를 눌러 주세요.',
  homeScreenTitle: '홈 화면에 앱을 추가하세요',
  homeScreenWhy: '인터넷이 안 되는 곳에서도 한 번에 열 수 있어요.',
  steps: {
    iphone:
      '브라우저의 공유 버튼을 누르고 ‘홈 화면에 추가’를 누르세요. 추가한 앱을 열어 한 번 더 로그인해 주세요.',
    android: '브라우저 메뉴를 열고 ‘홈 화면에 추가’를 누르세요.',
  },
  add: '홈 화면에 추가',
  gotIt: '알겠어요',
  openInApp: '휴대폰 앱에서 열기',
};
