import { format } from 'date-fns/format';
import { describe, expect, it } from 'vitest';
import { atTime, readWhen } from './when';

/** Late on Wednesday the 6th in Mexico City, when it is already the 7th in UTC. */
const NOW = new Date('2027-01-07T03:00:00Z');
const read = (text, isMonthFirst = false) =>
  readWhen(text, NOW, 'America/Mexico_City', isMonthFirst);

describe('readWhen', () => {
  it.each([
    ['dentist tomorrow at 3pm', '01-07', '15:00', 'dentist'],
    ['haircut at 4 tomorrow', '01-07', '16:00', 'haircut'],
    ['dinner with Ana on Friday at 8', '01-08', '20:00', 'dinner with Ana'],
    ['table for 4 on Jan 15th 7:30 p.m.', '01-15', '19:30', 'table for 4'],
    ['review next Wednesday at 9am', '01-13', '09:00', 'review'],
    ['flight the day after tomorrow at 12am', '01-08', '00:00', 'flight'],
    ['dentista mañana a las 3 de la tarde', '01-07', '15:00', 'dentista'],
    ['reunión manana a las 6 de la mañana', '01-07', '06:00', 'reunión'],
    ['mesa para 4 pasado mañana a las nueve de la noche', '01-08', '21:00', 'mesa para 4'],
    ['turno el 15/1 a las 10hs', '01-15', '10:00', 'turno'],
    ['cita el lunes a la 1 y media', '01-11', '13:30', 'cita'],
    ['médico el viernes 5 de febrero 16:30', '02-05', '16:30', 'médico'],
    ['dentista amanhã às 15h', '01-07', '15:00', 'dentista'],
    ['jantar com João sexta-feira 20h30', '01-08', '20:30', 'jantar com João'],
    ['consulta dia 3 às 10', '02-03', '10:00', 'consulta'],
    ['almoço 2 de janeiro ao meio-dia', '01-02', '12:00', 'almoço'],
    ['aula depois de amanha as 7 da noite', '01-08', '19:00', 'aula'],
  ])('reads %s', (text, date, clock, rest) => {
    const when = read(text);
    expect(format(when.day, 'MM-dd')).toBe(date);
    expect(new Date(when.time * 60_000).toISOString().slice(11, 16)).toBe(clock);
    expect(when.rest).toBe(rest);
  });

  it('puts the month first only where people do', () => {
    expect(format(read('3/4', true).day, 'MM-dd')).toBe('03-04');
    expect(format(read('3/4').day, 'MM-dd')).toBe('04-03');
  });

  it.each(['el 31 de febrero a las 27', 'mesa para 4', '15/13'])('finds nothing in %s', (text) => {
    expect(read(text)).toMatchObject({ day: null, time: null });
  });

  it('gives the instant in the member’s zone', () => {
    const { day, time } = read('tomorrow at 3pm');
    expect(atTime(day, time).toISOString()).toBe('2027-01-07T21:00:00.000Z');
  });
});
