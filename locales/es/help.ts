import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Ayuda',
  caption: 'Batería, permisos, preguntas',
  questions: 'Preguntas frecuentes',
  background: {
    title: 'Compartir con la pantalla apagada',
    workerMessage: 'Los teléfonos pausan apps para ahorrar batería. Con estos ajustes tu jornada se sigue registrando.',
    adminMessage:
      'Los teléfonos pausan apps para ahorrar batería. Si un marcador se pone gris a menudo, revisa esto en ese teléfono.',
    android: {
      name: 'Android',
      location: 'En Permisos, pon Ubicación en “Permitir todo el tiempo” y deja activa la ubicación precisa.',
      battery: 'En Batería, elige “Sin restricciones”.',
      system:
        'En Samsung, Xiaomi, Huawei y Oppo, permite el inicio automático y saca a Jornada de las apps suspendidas.',
    },
    ios: {
      name: 'iPhone',
      location: 'En Ubicación, elige “Siempre” y deja activa la ubicación precisa.',
      battery: 'Deja activo Actualizar en segundo plano y, si puedes, apaga el modo de ahorro de batería.',
      system: 'No cierres Jornada desde el selector de apps durante la jornada.',
    },
    phoneType: 'Tipo de teléfono',
    openSettings: 'Abrir Ajustes',
  },
  topics: {
    offline: {
      question: '¿Qué pasa si no hay conexión?',
      answer:
        'El teléfono sigue registrando, y se puede empezar, terminar y marcar paradas. Todo se envía con su hora real cuando vuelve la conexión.',
    },
    forgotToEnd: {
      question: '¿Y si nadie termina la jornada?',
      answer:
        'Termina sola a las 14 horas, o tras 3 horas sin ubicación. El trabajador recibe un recordatorio a las 10 horas.',
    },
    failedDelivery: {
      question: '¿Y si no puedo entregar?',
      answer: 'Abre la parada, toca No pude entregar y elige un motivo. Tu administrador recibe una alerta.',
    },
    wrongStop: {
      question: '¿Y si marco otra parada por error?',
      answer: 'Toca Deshacer, o abre la parada más tarde y toca Reabrir parada.',
    },
    wrongHours: {
      question: '¿Y si olvido iniciar o terminar?',
      answer:
        'Si olvidaste terminar, abre ese día en Mis horas y toca Terminé antes. Tus ubicaciones posteriores se borran. Para sumar tiempo, habla con tu administrador.',
    },
    battery: {
      question: '¿Gasta mucha batería?',
      answer: 'El GPS funciona solo durante la jornada. Para días largos, lleva un cargador en el vehículo.',
    },
    newPhone: {
      question: '¿Puedo cambiar de teléfono a mitad del día?',
      answer: 'Sí. Inicia sesión en el otro teléfono y continúa tu jornada allí. El primero deja de compartir.',
    },
    invite: {
      question: '¿Cómo se une un trabajador?',
      answer:
        'Un administrador abre Equipo y toca Invitar trabajador. El trabajador inicia sesión y escribe el código, que sirve una vez y dura 7 días.',
    },
    stale: {
      question: '¿Por qué un marcador está gris?',
      answer:
        'No llega su ubicación desde hace 5 minutos. El teléfono puede estar apagado o sin señal. Lo que registró aparece cuando se reconecta.',
    },
    late: {
      question: '¿Cuándo tiene retraso una parada?',
      answer: 'Cuando el trabajador no llegó 10 minutos después de la hora prevista. Recibes una sola alerta.',
    },
  },
  privacy: {
    title: 'Qué se comparte',
    caption: 'Qué ve tu empresa y cuándo',
    heading: 'Solo durante la jornada',
    message:
      'Se empieza a compartir cuando el trabajador inicia su jornada y se detiene al terminarla. Nadie más puede activarlo.',
    sections: { shared: 'Se comparte al trabajar', neverShared: 'Nunca se comparte', access: 'Quién lo ve' },
    location: {
      title: 'Ubicación y recorridos',
      caption: 'Cada 30 segundos aprox., también con la pantalla apagada o la app cerrada',
    },
    hours: { title: 'Horas y distancia', caption: 'Cuándo empiezan y terminan la jornada y cada pausa' },
    stops: { title: 'Paradas', caption: 'Llegadas, resultados y las notas o fotos que agregue el trabajador' },
    phone: {
      title: 'Estado del teléfono',
      caption: 'La batería y si la ubicación está activa, es precisa o es simulada',
    },
    offShift: {
      title: 'Ubicación fuera del trabajo',
      caption: 'No se registra nada antes ni después de la jornada, ni en una pausa',
    },
    personal: { title: 'El resto del teléfono', caption: 'Ni contactos, mensajes, llamadas, galería ni otras apps' },
    admins: {
      title: 'Los administradores de la empresa',
      caption: 'Cada trabajador ve sus recorridos, nunca los de otros',
    },
    retention: {
      title: 'Por tiempo limitado',
      caption:
        'Las ubicaciones y fotos se borran al vencer el historial del plan. Las horas y distancias se conservan.',
      days_one: 'Las ubicaciones y fotos se borran después de {{count}} día. Las horas y distancias se conservan.',
      days_other: 'Las ubicaciones y fotos se borran después de {{count}} días. Las horas y distancias se conservan.',
    },
    crashReports: 'Los informes de errores no incluyen ubicación, correo ni datos de acceso.',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    tagline: 'Ubicación en vivo para equipos de reparto, solo durante la jornada.',
    legal: 'Legal',
    terms: 'Términos del servicio',
    privacy: 'Política de privacidad',
    creditsTitle: 'Créditos',
    credits: {
      OpenStreetMap: 'Direcciones y calles © colaboradores de OpenStreetMap (ODbL)',
      GeoNames: 'Ciudades de GeoNames (CC BY 4.0)',
      Poppins: 'Tipografía de Indian Type Foundry (SIL Open Font License)',
      Ionicons: 'Íconos de Ionic (MIT)',
    },
  },
};
