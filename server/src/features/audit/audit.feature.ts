import type { Feature } from '../../feature';
import { BOOK_CHECKS } from './books.checks';

export const auditFeature: Feature = { audits: BOOK_CHECKS };
