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
