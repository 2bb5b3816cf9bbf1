export { CatalogChangeNotices as UnlinkedVehiclesNotice } from '../saved/CatalogChangeNotices';
