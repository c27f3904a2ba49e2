import type { ReactElement } from 'react';

import Screen from '../components/Screen';

const ReportScreen = (): ReactElement => <Screen title="Report">{null}</Screen>;

export default ReportScreen;
