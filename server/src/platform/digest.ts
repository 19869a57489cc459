import { hash, type BinaryLike } from 'node:crypto';

export const digest = (data: BinaryLike): string => hash('sha256', data, 'base64url');
