import {
  deleteAppointmentRow,
  saveAppointmentRow,
} from '../database/appointments';
import { commitWrite } from './commitWrite';

export const saveAppointment = appointment =>
  commitWrite(transaction => saveAppointmentRow(transaction, appointment));

export const deleteAppointment = id =>
  commitWrite(transaction => deleteAppointmentRow(transaction, id));
