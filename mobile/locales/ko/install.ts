import type * as en from '../en/install';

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
