import { parseTerms } from '../termMatcher';
import type { PersonalTopic } from './topic';

export const MEDICAL_TOPIC: PersonalTopic = {
  conclusiveTerms: parseTerms(`
    doctor's note, sick note, fit note, medical certificate, medical record, medical history,
    medical report, medical leave, medical condition, medical examiner, medical examination,
    patient name, name of patient, patient id, patient account, patient number, patient balance,
    patient responsibility, under my care, excused from work, unfit for work, fit for work,
    fitness for work, fitness for duty, return to work, work restriction, explanation of benefits,
    prescription, rx number, discharge summary, chief complaint, drug test, drug screen,
    protected health information, immunization record, vaccination record, report of injury,
    injured worker, injured employee, diagnosis code, cpt code, psychotherapy, psychiatry,
    psychiatrist, psychologist, couples counseling, counseling session, ivf, embryo transfer,
    chemotherapy, oncology, dialysis, physiotherapy, chiropractic, substance abuse,
    certificat médical, arrêt de travail, arrêt maladie, feuille de soins, certificado médico,
    justificante médico, baja médica, receta médica, historia clínica, krankschreibung,
    arbeitsunfähig, arbeitsunfähigkeitsbescheinigung, ärztliches attest, certificato di malattia,
    atestado médico, ziekmelding, sijil cuti sakit`),
  supportingTerms: parseTerms(`
    patient, doctor, physician, nurse, dentist, dental, clinic, hospital, urgent care, medical,
    medicine, medication, diagnosis, diagnosed, symptom, treatment, therapy, surgery, illness, sick,
    unwell, injury, injured, pain, fever, flu, infection, cancer, pregnant, pregnancy, disability,
    depression, anxiety, blood, cholesterol, glucose, specimen, reference range, x-ray, mri,
    allergies, vaccine, pharmacy, pharmacist, rx, dose, dosage, mg, copay, office visit, was seen,
    please excuse, off work, light duty, bed rest, stay home, date of birth, dob,
    médecin, docteur, maladie, pharmacie, paciente, médico, enfermedad, reposo, farmacia, arzt,
    krankenkasse, apotheke, paziente, huisarts`),
  nameTerms: parseTerms(`
    medical, doctor, dr note, patient, diagnosis, sick, injury, disability, lab result, blood test,
    therapy, pharmacy, rx, eob`),
};
