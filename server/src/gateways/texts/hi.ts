import type {en} from './en';

export const hi: typeof en = {
  signIn: '{code} आपका {name} साइन-इन कोड है। यह {minutes} मिनट तक चलेगा। इसे किसी को न बताएँ।',
  scheduled: '{name}: जाँच {ref} दिनांक {day} को {centre} में तय है। जानकारी ऐप में देखें।',
  moved: '{name}: जाँच {ref} अब {day} को {centre} में होगी। जानकारी ऐप में देखें।',
  cancelled: '{name}: जाँच {ref} रद्द हो गई है। यह {day} को {centre} के लिए थी। जानकारी ऐप में देखें।',
  centreClosed: '{name}: जाँच {ref} के लिए {day} को न जाएँ। {centre} बंद है। जानकारी ऐप में देखें।',
  centreChanged:
    '{name}: जाँच {ref} दिनांक {day} को {centre} में होगी। केंद्र फिर खुला है या उसका पता बदला है। जाने से पहले ऐप देखें।',
  waiting: '{name}: जाँच {ref} अब {centre} में होगी। दिन अभी तय नहीं है। जानकारी ऐप में देखें।',
  waitingClosed:
    '{name}: जाँच {ref} के लिए न जाएँ, उसका दिन तय नहीं है। {centre} बंद है। जानकारी ऐप में देखें।',
};
