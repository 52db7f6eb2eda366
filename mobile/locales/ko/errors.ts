import type * as en from '../en/errors';
import { classErrors } from './admin';
import { memberErrors } from './sign-up';
import { recordErrors } from './sync';

export const errors: typeof en.errors = {
  ...memberErrors,
  ...recordErrors,
  ...classErrors,
  offline: '인터넷 연결이 필요해요',
  timeout: '서버 응답이 늦어요. 다시 시도해 주세요.',
  server_error: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  unavailable: '서버가 준비 중이에요. 잠시 후 다시 시도해 주세요.',
  storage_failed: '휴대폰에 저장하지 못했어요. 저장 공간을 비우고 다시 시도해 주세요.',
  session_ended: '로그아웃됐어요. 다시 로그인해 주세요.',
  unauthenticated: '로그인을 확인하지 못했어요. 다시 시도해 주세요.',
  invalid_input: '입력한 내용을 서버가 받을 수 없어요.',
  too_large: '너무 길어서 보낼 수 없어요.',
  too_many_requests: '시도가 너무 많아요. 몇 분 뒤에 다시 해 주세요.',
  no_access: '접근 권한이 없어요',
  not_found: '찾을 수 없어요.',
  id_taken: '저장하지 못했어요. 뒤로 갔다가 다시 시도해 주세요.',
  limit_reached: '더 이상 추가할 수 없어요.',
};
