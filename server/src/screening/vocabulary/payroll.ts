import { parseTerms } from '../termMatcher';
import type { PersonalTopic } from './topic';

export const PAYROLL_TOPIC: PersonalTopic = {
  conclusiveTerms: parseTerms(`
    pay stub, paycheck stub, pay slip, wage slip, salary slip, pay advice, earnings statement,
    statement of earnings, gross pay, net pay, take home pay, gross wage, net wage, gross salary,
    net salary, basic salary, base salary, annual salary, your salary, gross earnings,
    payroll register, payroll journal, payroll summary, payroll report, wage and tax statement,
    social security wage, medicare wage, withholding certificate, withholding allowance,
    form w-2, form w-4, recipient's tin, form 1040, form 1095, nonemployee compensation,
    individual income tax return, direct deposit authorization, garnishment, income withholding,
    end of year certificate, details of employee leaving work, statement of remuneration,
    payg payment summary, record of employment,
    bulletin de paie, bulletin de salaire, fiche de paie, talon de paie, salaire brut, salaire net,
    recibo de nómina, recibo de sueldo, recibo de salario, salario base, salario bruto,
    líquido a percibir, lohnabrechnung, gehaltsabrechnung, entgeltabrechnung, lohnausweis,
    lohnsteuer, lohnsteuerbescheinigung, bruttolohn, nettolohn, busta paga, cedolino,
    retribuzione lorda, holerite, contracheque, recibo de vencimento, loonstrook,
    salarisspecificatie, loonheffing, slip gaji, penyata gaji`),
  supportingTerms: parseTerms(`
    payroll, paycheck, salary, salaries, wage, earnings, employee, employer, pay period, pay date,
    pay rate, rate of pay, hourly, overtime, bonus, deduction, withholding, withheld, fica,
    medicare, social security, 401k, pension, superannuation, national insurance, filing status,
    time sheet, time card, hours worked, clock in, clock out, regular hours, reg hrs, ytd, fed w/h,
    fitw, fwt, oasdi, soc sec, paye, form w-9, form 1099,
    salaire, salarié, employeur, cotisation, nómina, salario, sueldo, empleado, trabajador,
    deducciones, gehalt, lohn, arbeitnehmer, arbeitgeber, steuerklasse, stipendio, dipendente,
    salaris, werknemer, gaji`),
  nameTerms: parseTerms(`
    w-2, w-3, w-4, w-9, 1099-nec, 1099-misc, p45, p60, p11d, t4, 401k, payroll, paycheck, salary,
    salaries, wage, bonus, time sheet, time card, nómina`),
};
