const AppointmentsOnHome = () => null;

export default AppointmentsOnHome;
