import { useMutation } from '@tanstack/react-query';

import { shareTextFile } from '../services/shareService';

export const useShareSummary = () => useMutation({ mutationFn: (summary) => shareTextFile(summary) });
