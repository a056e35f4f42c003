import {
  deleteObjectPlaceRow,
  saveObjectPlaceRow,
} from '../database/objectPlaces';
import { commitWrite } from './commitWrite';

export const saveObjectPlace = objectPlace =>
  commitWrite(transaction => saveObjectPlaceRow(transaction, objectPlace));

export const deleteObjectPlace = id =>
  commitWrite(transaction => deleteObjectPlaceRow(transaction, id));
