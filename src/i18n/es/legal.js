export const legal = {
  about: {
    title: "Acerca de",
    sections: [
      {
        title: "No es consejo médico",
        body: "Dotwell es una app de recordatorios, no una app médica. Su meta de agua, sus entrenamientos y sus recetas son sugerencias generales. En caso de embarazo, si tienes algún problema de salud o si te indicaron limitar los líquidos, consulta antes a tu médico. Detén cualquier ejercicio que te cause dolor.",
      },
      {
        title: "Créditos",
        body: "Los mensajes, las rutinas incluidas y las traducciones están escritos por un modelo de IA. La tipografía es Readex Pro (SIL Open Font License) y los iconos son de Lucide (ISC License).",
      },
    ],
  },
  privacy: {
    title: "Privacidad",
    sections: [
      {
        title: "Sin cuenta",
        body: "Tu plan y tu historial se quedan en tu teléfono y en las copias de seguridad que hagas tú o que haga el teléfono. Los recordatorios se programan en el teléfono. Dotwell no tiene publicidad, análisis de uso ni rastreadores.",
      },
      {
        title: "Con una cuenta",
        body: "El servidor de Dotwell guarda tu dirección de correo, tu plan (incluidos el peso, el sexo y el nivel de actividad), tus respuestas y sus horas, las rutinas que guardas o publicas y las denuncias que envías. Estos datos solo se usan para iniciar tu sesión, sincronizar tus teléfonos y hacer funcionar la Tienda. Tu dirección se transmite a un servidor de correo para enviarte el código.",
      },
      {
        title: "La Tienda",
        body: "Al explorar, tu búsqueda se envía al servidor, que no la guarda. La pantalla Hábitos le pide las actualizaciones de las rutinas que adoptaste. Al abrir o actualizar una que compraste, se envía su recibo. Cualquier persona puede ver lo que publicas, junto con tu nombre público. Quien crea una rutina ve cuántas cuentas la adoptaron, pero nunca cuáles.",
      },
      {
        title: "Tus opciones",
        body: "Puedes exportarlo todo desde Ajustes, en Copia de seguridad. Al eliminar tu cuenta, sus datos se borran del servidor de inmediato, aunque las copias de seguridad del propio servidor los conservan hasta que son reemplazadas. Quienes adoptaron tus rutinas conservan sus copias.",
      },
    ],
  },
  terms: {
    title: "Condiciones",
    sections: [
      {
        title: "Uso de Dotwell",
        body: "Dotwell ofrece recordatorios generales de bienestar, tal como están, y no da consejos médicos. Tu teléfono decide cuándo se muestra una notificación, así que no dependas de Dotwell para tomar medicamentos ni como despertador.",
      },
      {
        title: "Prueba y compras",
        body: "Los primeros 14 días son gratis y no requieren tarjeta. Después, necesitas una suscripción para cambiar tu plan, pero los recordatorios, el historial y las copias de seguridad siguen siendo gratis. Una rutina de pago es una compra única e independiente. Tu tienda de apps gestiona el pago, la renovación, la cancelación y los reembolsos.",
      },
      {
        title: "Lo que publicas",
        body: "Tus rutinas siguen siendo tuyas. Al publicar una, permites que Dotwell la muestre y que quienes la adopten conserven una copia. Debe ser de tu autoría, segura y respetuosa. El equipo de moderación oculta las rutinas que incumplen estas reglas.",
      },
    ],
  },
};
