import { parseTerms } from '../termMatcher';
import type { PersonalTopic } from './topic';

export const LEGAL_TOPIC: PersonalTopic = {
  conclusiveTerms: parseTerms(`
    plaintiff, defendant, petitioner, subpoena, summons, affidavit, lawsuit, court order,
    restraining order, family court,
    bankruptcy court, employment tribunal, attorney client, attorney work product,
    privileged and confidential, power of attorney, settlement agreement, release of claims,
    cease and desist, demand letter, letter before action, retainer agreement,
    non-disclosure agreement, confidentiality agreement, non-compete, operating agreement,
    partnership agreement, shareholder agreement, in witness whereof, last will and testament,
    child support, divorce, charge of discrimination, alimony, bail bond,
    prud'hommes, accord de confidentialité, demandante,
    juzgado, poder notarial, acuerdo de confidencialidad, kläger, beklagte, klageschrift, vollmacht,
    atto di citazione, procuração, dagvaarding`),
  supportingTerms: parseTerms(`
    attorney, lawyer, solicitor, counsel, law office, law firm, at law, esq, legal advice,
    legal action, legal services, our client, my client, court, judge, judgment, hearing, deposition,
    superior court, district court, circuit court, county court,
    litigation, settlement, claimant, respondent, allegation, alleged, case no, case number, docket,
    sworn, notary, perjury, without prejudice, whereas, hereinafter, this agreement, the parties,
    by and between, custody, police, arrest, avocat, tribunal, abogado, rechtsanwalt, avvocato,
    advogado, advocaat, mise en demeure`),
  nameTerms: parseTerms(`legal, attorney, lawyer, solicitor, litigation, settlement, nda`),
};
