import type { ReactElement } from 'react';

import ImportIntro from '../components/historyImport/ImportIntro';
import ImportPreview from '../components/historyImport/ImportPreview';
import ImportProgress from '../components/historyImport/ImportProgress';
import ImportResult from '../components/historyImport/ImportResult';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { importsApi } from '../redux/api/imports';

const HistoryImportScreen = (): ReactElement => {
  const { t } = useTranslation();
  const resource = useResource(importsApi.endpoints.getLatestImport, undefined);
  const historyImport = resource.data;

  const renderStage = (): ReactElement => {
    if (historyImport === undefined) {
      return <ResourceFallback resource={resource} />;
    }
    if (historyImport?.state === 'preview') {
      return <ImportPreview historyImport={historyImport} />;
    }
    if (historyImport?.state === 'running') {
      return <ImportProgress historyImport={historyImport} />;
    }
    if (historyImport?.result) {
      return (
        <ImportResult
          historyImport={historyImport}
          result={historyImport.result}
        />
      );
    }
    return <ImportIntro failedFileName={historyImport?.fileName} />;
  };

  return <Screen title={t('historyImport.title')}>{renderStage()}</Screen>;
};

export default HistoryImportScreen;
