import { parseTerms } from '../termMatcher';
import type { PersonalTopic } from './topic';

export const IDENTITY_TOPIC: PersonalTopic = {
  conclusiveTerms: parseTerms(`
    form i-9, employment eligibility, employment authorization, uscis, alien registration,
    citizenship and immigration, permanent resident, residence permit, certificate of naturalization,
    right to work check, social security number, social security no, social security card,
    social security administration, number has been established for, social insurance number,
    national insurance number, tax file number, passport number, passport no, place of birth,
    birth certificate, certificate of birth, certificate of live birth, marriage certificate,
    death certificate, identity card, aadhaar, asylum, deportation, notice of action,
    visa application, work visa, work permit,
    carte d'identité, carte nationale d'identité, titre de séjour, permis de conduire,
    lieu de naissance, numéro de sécurité sociale, documento nacional de identidad,
    licencia de conducir, permiso de conducir, acta de nacimiento, lugar de nacimiento,
    personalausweis, reisepass, führerschein, aufenthaltstitel, geburtsurkunde, geburtsort,
    sozialversicherungsnummer, carta d'identità, carteira de identidade, rijbewijs,
    burgerservicenummer, kad pengenalan`),
  supportingTerms: parseTerms(`
    date of birth, birth date, dob, born, passport, driver's license, driver licence,
    driving licence, identification card, nationality, citizen, citizenship, surname, given name,
    maiden name, marital status, spouse, sex, gender, eyes, hgt, donor, home address,
    date de naissance, nationalité, passeport, fecha de nacimiento, nacionalidad, pasaporte,
    geburtsdatum, staatsangehörigkeit, data di nascita, data de nascimento, geboortedatum`),
  nameTerms: parseTerms(`
    i-9, e-verify, passport, driver's license, driver licence, driving licence, id card, photo id,
    green card, work visa, social security`),
};

export const PERSONAL_NUMBER_PATTERNS = [
  // A US Social Security number, whole or masked.
  /(?<![\w-])[\dX*]{3}-[\dX*]{2}-\d{4}(?![\w-])/i,
  // Its label. A `TermMatcher` would also find it in a receipt's "12.55 N".
  /\bSSN\b/i,
  // The name line of a passport's or identity card's machine-readable zone.
  /[A-Z]{2}<<[A-Z][A-Z<]{1,30}<<</,
  // The prescription number on a pharmacy receipt.
  /\bRx[\s#:]{0,3}\d{5}/i,
];
