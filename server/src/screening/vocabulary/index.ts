import { EMPLOYMENT_TOPIC } from './employment';
import { IDENTITY_TOPIC } from './identity';
import { LEGAL_TOPIC } from './legal';
import { MEDICAL_TOPIC } from './medical';
import { PAYROLL_TOPIC } from './payroll';

export { PERSONAL_NUMBER_PATTERNS } from './identity';
export {
  BUSINESS_TERMS,
  BUSINESS_TITLES,
  FUNCTION_WORDS,
  NEAR_MISS_TERMS,
  PLACEHOLDER_TERMS,
  SPECIFIC_BUSINESS_TERMS,
} from './ordinary';

export const PERSONAL_TOPICS = [
  PAYROLL_TOPIC,
  EMPLOYMENT_TOPIC,
  MEDICAL_TOPIC,
  IDENTITY_TOPIC,
  LEGAL_TOPIC,
];
export const CONCLUSIVE_TERMS = PERSONAL_TOPICS.flatMap((topic) => topic.conclusiveTerms);
