import { useMyCases } from '../../queries/cases';
import CaseRow from './CaseRow';
import NoCases from './NoCases';
import SearchableCases from './SearchableCases';

const CasesList = () => <SearchableCases title="Cases" useCases={useMyCases} Item={CaseRow} empty={<NoCases />} />;

export default CasesList;
