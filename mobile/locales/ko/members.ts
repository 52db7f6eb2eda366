import type * as en from '../en/members';

export const members: typeof en.members = {
  pin: {
    title: '부서 PIN과 교사 초대',
    none: '아직 PIN이 없어요',
    issued: '{{date}} 발급',
    guarded: '새 가입은 승인이 필요해요',
    guards: {
      wrongPins:
        '우리 교회에 틀린 PIN이 여러 번 입력돼서, 이 PIN으로 가입하면 교역자의 승인을 기다려요. 새로 발급하면 바로 가입할 수 있어요.',
      memberRemoved:
        '제외되거나 거절된 분이 이 PIN을 알고 있어서, 이 PIN으로 가입하면 교역자의 승인을 기다려요. 새로 발급하면 바로 가입할 수 있어요.',
      withoutLink:
        '우리 교회에 틀린 PIN이 여러 번 입력돼서, 링크 없이 가입하면 교역자의 승인을 기다려요. 링크로 들어온 선생님은 바로 가입돼요.',
    },
    explanation:
      '선생님들은 링크와 PIN 4자리로 가입해요. PIN은 발급할 때 한 번만, 보낼 초대 글과 함께 보여요.',
    issue: 'PIN 발급',
    regenerate: 'PIN 새로 발급',
    regenerateTitle: 'PIN을 바꿀까요?',
    regenerateHint: '이전 PIN은 바로 쓸 수 없게 돼요. 이미 가입한 분들은 그대로예요.',
    unconfirmed:
      '서버의 답을 받지 못했어요. PIN이 이미 바뀌었을 수 있으니, 알리기 전에 다시 발급해 주세요.',
    invite: '교사 초대',
    label: '부서 PIN',
    qr: '가입 링크의 QR 코드',
    qrHint: '카메라로 찍으면 가입 화면이 열려요. PIN은 따로 입력해요.',
    message:
      '{{church}} {{department}} 사역기록에 초대해요.\n1. 링크를 열고 계정을 만들어 주세요.\n{{link}}\n2. PIN {{pin}} 네 자리를 입력해 주세요.\n3. 맡은 반을 골라 주세요.',
    copyLink: '링크 복사',
    guardedWithoutLink: '링크 없이 가입하면 승인이 필요해요',
  },
  share: {
    shownOnce: '지금만 볼 수 있어요. 보내거나 적어 두세요.',
    invitation: '초대 글 보내기',
    code: '코드 보내기',
    copied: '복사했어요. 대화방에 붙여 넣어 주세요.',
    localLink: '이 링크는 이 컴퓨터에서만 열려요. 선생님들이 쓸 주소로 앱을 연 다음에 보내 주세요.',
  },
  resetCode: {
    title: '비밀번호 재설정 코드',
    question: '{{name}} 님의 재설정 코드를 만들까요?',
    allows:
      '코드를 가진 사람은 새 비밀번호를 정하고 이 선생님으로 로그인할 수 있어요. 그러면 다른 기기에서는 모두 로그아웃돼요. 하루 안에 한 번만 쓸 수 있어요.',
    warning: '본인이 요청했는지 꼭 확인하고, 단체 대화방에는 보내지 마세요.',
    confirm: '코드 만들기',
    label: '재설정 코드',
    message:
      '{{name}} 님, 하루 안에 여기서 사역기록 비밀번호를 새로 정해 주세요.\n{{link}}\n이메일: {{email}}\n재설정 코드: {{code}}',
  },
  ministerInvite: {
    title: '다른 교역자 초대',
    question: '{{name}} 교역자 초대 코드를 만들까요?',
    allows:
      '코드를 쓴 사람은 나와 똑같이 모든 메모와 브리핑을 읽고, 학생을 삭제하고, 나를 포함한 구성원을 제외할 수 있어요. 7일 안에 한 사람만 쓸 수 있어요.',
    warning: '그 한 분에게만 보내고, 단체 대화방에는 보내지 마세요.',
    confirm: '초대 코드 만들기',
    label: '초대 코드',
    message:
      '{{church}} {{department}} 사역기록에 교역자로 초대해요.\n1. 링크를 열고 로그인하거나 계정을 만들어 주세요.\n{{link}}\n2. 7일 안에 코드 {{code}} 여덟 자리를 입력해 주세요.',
  },
  sameName: {
    title: '이미 {{name}} 부서가 있어요',
    hint: '이름이 같아도 학생과 기록이 따로인 별개의 부서가 돼요. 이미 있는 부서를 맡으셨다면 그 부서의 교역자에게 초대 코드를 받아 주세요.',
    confirm: '그래도 이 이름 쓰기',
  },
  joins: {
    title_one: '{{count}}명이 새로 가입했어요',
    title_other: '{{count}}명이 새로 가입했어요',
    hasLeft: '지금은 나감',
    open: '구성원 보기',
  },
  former: {
    hint: '최근 90일 동안 나갔거나 제외된 분들이에요.',
    empty: '나간 분이 없어요',
    left: '{{date}} 나감',
    removed: '{{date}} 제외됨',
  },
  list: {
    title: '구성원',
    waiting_one: '{{count}}명이 가입 승인을 기다려요',
    waiting_other: '{{count}}명이 가입 승인을 기다려요',
    present: '지금 구성원',
    former: '나간 분',
    substitute: '{{name}} 대리 교사',
    resetCode: '비밀번호 재설정',
    you: '{{name}} (나)',
    joined: '{{date}} 가입',
    asked: '{{date}} 가입 신청',
    empty: '아직 구성원이 없어요',
    approve: '승인',
    approved: '승인했어요',
    decline: '거절',
    declineTitle: '{{name}} 님의 가입을 거절할까요?',
    declineHint: '이 부서의 내용은 아무것도 볼 수 없어요.',
    remove: '부서에서 제외',
    removeTitle: '{{name}} 님을 부서에서 제외할까요?',
    removeHint:
      '바로 부서를 볼 수 없게 되고, 그동안 쓴 기록은 남아요. PIN을 새로 발급할 때까지 새 가입은 승인이 필요해요.',
  },
};
