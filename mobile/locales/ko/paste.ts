import type * as en from '../en/paste';

export const paste: typeof en.paste = {
  open: '명단 붙여넣기',
  summary: '명단을 붙여넣으면 반도 함께 만들어요',
  label: '명단',
  hint: '엑셀, 한글 표, 채팅 메시지에서 복사해 오세요. ‘기쁨반 김하은 2018’처럼 적어도 돼요. 저장하기 전에 미리 볼 수 있어요.',
  paste: '붙여넣기',
  nothingToPaste: '명단을 먼저 복사하거나, 칸에 직접 붙여넣어 주세요',
  chooseClass: '반이 적혀 있지 않은 학생의 반',
  classless: '아직 반을 고르지 않았어요',
  newClass: '{{name}} · 새로 만들어요',
  alreadyThere: '이미 이 반에 있어요',
  namesake: '{{className}}에 같은 이름이 있어요',
  archivedNamesake: '{{className}}에 보관된 같은 이름이 있어요',
  namesakeInList: '명단에 같은 이름이 또 있어요',
  namesakes_one:
    '선택한 학생 중 {{count}}명은 부서에 같은 이름이 이미 있어요. 같은 아이라면 선택을 해제하고, 옮기기나 복원을 이용해 주세요.',
  namesakes_other:
    '선택한 학생 중 {{count}}명은 부서에 같은 이름이 이미 있어요. 같은 아이라면 선택을 해제하고, 옮기기나 복원을 이용해 주세요.',
  leftOutColumns: '가져오지 않는 열: {{names}}',
  leftOutLines: '가져오지 않는 줄: {{lines}}',
  twinClass: '‘{{name}}’ 반이 두 개예요. 먼저 한 반의 이름을 바꿔 주세요.',
  classFull: '한 반은 {{limit}}명까지예요. ‘{{name}}’ 반이 이를 넘어요.',
  submit_one: '{{count}}명 추가하기',
  submit_other: '{{count}}명 추가하기',
  done_one: '{{count}}명을 추가했어요',
  done_other: '{{count}}명을 추가했어요',
  problems: {
    birth_year_unclear: '{{lines}}번째 줄: 출생 연도를 알 수 없어서 비워 둬요.',
    class_too_long: '{{lines}}번째 줄: 반 이름이 {{limit}}자를 넘어서 가져오지 않아요.',
    note_too_long: '{{lines}}번째 줄: 참고사항이 {{limit}}자를 넘어서 가져오지 않아요.',
    columns_unclear:
      '{{lines}}번째 줄: 학생 한 명과 참고사항으로 읽었어요. 아니라면 맨 위에 ‘이름’, ‘반’ 같은 제목 줄을 넣어 주세요.',
    quote_unmatched: '{{lines}}번째 줄: 따옴표가 닫히지 않았어요. 아래 명단을 확인해 주세요.',
    name_missing: '{{lines}}번째 줄: 이름이 없어서 가져오지 않아요.',
    name_too_long: '{{lines}}번째 줄: 이름이 {{limit}}자를 넘어서 가져오지 않아요.',
    too_many_students:
      '한 번에 {{limit}}명까지 추가할 수 있어요. {{lines}}번째 줄부터는 따로 붙여넣어 주세요.',
    text_too_long: '너무 길어요. 한 번에 {{limit}}명까지 나눠서 붙여넣어 주세요.',
  },
};
