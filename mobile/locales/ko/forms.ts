import type * as en from '../en/forms';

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
