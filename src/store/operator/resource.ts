import { fetchOperator, type Operator } from '../../api/operator';
import type { RootState } from '../reducers';
import { createResource } from '../refresh/createResource';

export const operatorResource = createResource('operator', fetchOperator);

export const selectOperator = (state: RootState): Operator | null => state.operator.data;
