import type * as en from '../en/department';

export const department: typeof en.department = {
  overview: {
    noTeacher: '아직 교사가 없어요',
    summary: '출석률 {{rate}} · 미기록 {{unrecorded}}명',
    readOnly: '보기 전용',
    empty: '아직 반이 없어요',
    emptyHint: '교역자가 관리 화면에서 반을 만들 수 있어요.',
  },
};
