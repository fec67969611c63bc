const NextAppointments = () => null;

export default NextAppointments;
