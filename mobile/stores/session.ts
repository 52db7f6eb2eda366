import { Session } from '@/services/session';
import { device } from './device';

export const session = new Session(device);
