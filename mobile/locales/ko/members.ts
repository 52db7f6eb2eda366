import type * as en from '../en/members';

export const members: typeof en.members = {
  pin: {
    title: '부서 PIN',
    none: '아직 PIN이 없어요',
    issued: '{{date}} 발급',
    guarded: '새 가입은 승인이 필요해요',
    guards: {
      wrongPins:
        '우리 교회에 틀린 PIN이 여러 번 입력돼서, 이 PIN으로 가입하면 교역자의 승인을 기다려요. 새로 발급하면 바로 가입할 수 있어요.',
      memberRemoved:
        '내보낸 구성원이 이 PIN을 알고 있어서, 이 PIN으로 가입하면 교역자의 승인을 기다려요. 새로 발급하면 바로 가입할 수 있어요.',
    },
    explanation: '선생님들은 이 숫자 4자리로 가입해요. PIN은 발급할 때 한 번만 보여요.',
    issue: 'PIN 발급',
    regenerate: 'PIN 새로 발급',
    regenerateTitle: 'PIN을 바꿀까요?',
    regenerateHint: '이전 PIN은 바로 쓸 수 없게 돼요. 이미 가입한 분들은 그대로예요.',
    fresh: '새 PIN',
    shownOnce: '지금 적어 두거나 전달해 주세요. 다시 볼 수 없어요.',
  },
  list: {
    title: '구성원',
    waiting_one: '{{count}}명이 가입 승인을 기다려요',
    waiting_other: '{{count}}명이 가입 승인을 기다려요',
    you: '{{name}} (나)',
    joined: '{{date}} 가입',
    asked: '{{date}} 가입 신청',
    empty: '아직 구성원이 없어요',
    approve: '승인',
    approved: '승인했어요',
    decline: '거절',
    declineTitle: '{{name}} 님의 가입을 거절할까요?',
    declineHint: '이 부서의 내용은 아무것도 볼 수 없어요.',
    remove: '내보내기',
    removeTitle: '{{name}} 님을 내보낼까요?',
    removeHint:
      '바로 부서를 볼 수 없게 되고, 그동안 쓴 기록은 남아요. PIN을 새로 발급할 때까지 새 가입은 승인이 필요해요.',
  },
};
