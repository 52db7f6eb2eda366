import type * as en from '../en/department';

export const department: typeof en.department = {
  enrolled: '재적',
  rate: '출석률 {{rate}}',
  counts:
    '재적 {{enrolled}} · 출석 {{present}} · 결석 {{absent}} · 미기록 {{unrecorded}} · {{rate}}',
  copy: '출석 현황 복사',
  copied: '복사했어요. 대화방에 붙여 넣어 주세요.',
  notCopied: '복사하지 못했어요. 다시 시도해 주세요.',
  onlyThisPhone: '연결되기 전까지는 이 휴대폰에 있는 기록만 세어요.',
  noTeacher: '담당 교사 없음',
  readOnly: '보기 전용',
  empty: '아직 반이 없어요',
  emptyHint: '교역자가 관리 화면에서 반을 만들 수 있어요.',
  notBegun: '이 주일에는 아직 시작한 반이 없었어요',
};
