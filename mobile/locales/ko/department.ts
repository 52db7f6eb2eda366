import type * as en from '../en/department';

export const department: typeof en.department = {
  enrolled: '재적',
  rate: '출석률 {{rate}} (기록된 {{recorded}}명 기준)',
  counts:
    '재적 {{enrolled}} · 출석 {{present}} · 결석 {{absent}} · 미기록 {{unrecorded}} · {{rate}}',
  copy: '이 주일 복사',
  copied: '복사했어요. 대화방에 붙여 넣어 주세요.',
  onlyThisPhone: '연결되기 전까지는 이 휴대폰에 있는 기록만 세어요.',
  noTeacher: '담당 교사 없음',
  readOnly: '보기 전용',
  empty: '아직 반이 없어요',
  emptyHint: '교역자가 관리 화면에서 반을 만들 수 있어요.',
  notBegun: '이 주일에는 아직 시작한 반이 없었어요',
  rateOf: '기록된 {{recorded}}명 중 {{rate}}',
  unfinished: '기록이 덜 된 반: {{names}}',
  absentIn: '{{className}} 결석: {{names}}',
  period: {
    title: '기간별 표 복사',
    to: '어느 주일까지',
    sunday: '주일',
    found: '출결이 기록된 주일은 {{number}}번이에요. 주일마다 한 줄에 부서와 반별 인원이 들어가요.',
    copy: '표 복사하기',
    copied: '복사했어요. 엑셀에 붙여 넣어 주세요.',
  },
};
