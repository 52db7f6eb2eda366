import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  notSaved: {
    title: '저장 안 됨',
    banner_one: '저장하지 못한 기록이 {{count}}개 있어요. 눌러서 확인해 주세요.',
    banner_other: '저장하지 못한 기록이 {{count}}개 있어요. 눌러서 확인해 주세요.',
    empty: '남아 있는 기록이 없어요',
    emptiedMemo: '(메모를 비움)',
    retry: '다시 보내기',
    edit: '고치기',
    discard: '버리기',
    discardTitle: '이 기록을 버릴까요?',
    discardHint: '이 휴대폰에만 있는 기록이라 되살릴 수 없어요.',
    moved: '학생이 {{className}} 소속으로 바뀌어서, 그 주는 그 반 선생님만 기록할 수 있어요.',
    refusedAgain: '여전히 저장하지 못했어요. {{reason}}',
  },
};
