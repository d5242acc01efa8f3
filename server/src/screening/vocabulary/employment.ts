import { parseTerms } from '../termMatcher';
import type { PersonalTopic } from './topic';

export const EMPLOYMENT_TOPIC: PersonalTopic = {
  conclusiveTerms: parseTerms(`
    offer letter, offer of employment, offer you the position, employment agreement,
    employment contract, contract of employment, employment application, application for employment,
    job application, your employment, my employment, verification of employment,
    employment verification, performance review, performance appraisal, performance evaluation,
    performance improvement plan, disciplinary, written warning, verbal warning, termination letter,
    termination of employment, separation agreement, severance, resignation, exit interview,
    personnel file, personnel record, employee record, employee information, curriculum vitae,
    letter of recommendation, background check report, criminal history, criminal record,
    leave of absence, leave request, time off request, maternity leave, paternity leave,
    parental leave, fmla, harassment, beneficiary designation, benefits enrollment,
    contrat de travail, licenciement, lettre de démission, contrato de trabajo, carta de despido,
    carta de renuncia, arbeitsvertrag, arbeitszeugnis, arbeitsverhältnis, abmahnung, lebenslauf,
    contratto di lavoro, contrato de trabalho, arbeidsovereenkomst`),
  supportingTerms: parseTerms(`
    employee, employment, employed, human resources, personnel, supervisor, coworker, job title,
    hire, hired, fired, resign, dismissal, dismissed, laid off, let you go, redundancy, last day,
    probation, probationary, promotion, promoted, raise, misconduct, your conduct, behavior,
    behaviour, grievance, complained, attendance, absence, absent, tardiness, lateness, your shift,
    suspension, candidate, interview, resume, work experience, work history, education, skills,
    emergency contact, confidential, embauche, employé, empleo, despido, bewerbung, kündigung`),
  nameTerms: parseTerms(`
    hr, personnel, employee, employment, resume, cv, job offer, new hire, onboarding, termination,
    write up, grievance, warning letter, background check`),
};
