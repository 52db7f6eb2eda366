import type * as en from '../en/home';

export const home: typeof en.home = {
  weekOf: '{{date}} 주일',
  recorded: '이번 주 기록',
  continue: '이어서 기록하기',
  lastSunday: '지난 주일, {{date}}',
  lastSundayDetail: '{{recorded}}/{{total}} 기록 · 메모 남기기',
  classes: '반별 기록',
  noClass: '아직 맡은 반이 없어요',
  noClassHint: '교역자에게 반 배정을 부탁해 주세요. 그동안 모든 반을 볼 수 있어요.',
  seeClasses: '부서 현황 보기',
};
